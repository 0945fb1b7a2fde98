/**
 * A runtime permission. iOS prompts once and then blocks. Android prompts again after the first
 * refusal and blocks after the second.
 */
export function createFakePermission({ name, platform, persistence }) {
  const permissionKey = `${name}.permission`;
  const answerKey = `${name}.promptAnswer`;
  const readPermission = () => persistence.read(permissionKey, 'undetermined');

  function resolvePrompt(permission) {
    const answer = persistence.read(answerKey, 'granted');
    if (answer !== 'denied') {
      return answer;
    }
    return platform === 'android' && permission === 'undetermined' ? 'denied' : 'blocked';
  }

  return {
    assertGranted() {
      if (readPermission() !== 'granted') {
        throw new Error(`${name} permission is ${readPermission()}, expected granted`);
      }
    },
    getPermission: async () => readPermission(),
    async requestPermission() {
      const permission = readPermission();
      if (permission === 'undetermined' || permission === 'denied') {
        persistence.write(permissionKey, resolvePrompt(permission));
      }
      return readPermission();
    },
    controls: {
      setPermission: permission => persistence.write(permissionKey, permission),
      setPromptAnswer: answer => persistence.write(answerKey, answer),
    },
  };
}
