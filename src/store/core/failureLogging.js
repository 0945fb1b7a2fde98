function mapValues(object, getValue) {
  return Object.fromEntries(Object.keys(object).map(key => [key, getValue(key)]));
}

function wrapMethod(adapters, adapterName, methodName) {
  function logAndRethrow(error) {
    adapters.logger.log('adapterFailed', { adapterName, methodName, error });
    throw error;
  }

  return (...parameters) => {
    try {
      const result = adapters[adapterName][methodName](...parameters);
      return result?.catch ? result.catch(logAndRethrow) : result;
    } catch (error) {
      return logAndRethrow(error);
    }
  };
}

/** Returns `adapters` with methods that log each exception and rejection before passing it on. */
export function addFailureLogging(adapters) {
  return mapValues(adapters, adapterName =>
    mapValues(adapters[adapterName], memberName => {
      const member = adapters[adapterName][memberName];
      return typeof member === 'function' ? wrapMethod(adapters, adapterName, memberName) : member;
    }),
  );
}
