export const scenario = {
  description: 'Storage does not answer until the page is reloaded, so the list keeps loading.',
  setUp({ keyValueStorage }) {
    keyValueStorage.getAllEntries = () => new Promise(() => {});
  },
};
