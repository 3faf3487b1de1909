/** As on a phone, a request changes only a permission that is undetermined. */
export const createPermissionStandIn = ({ getState, setState }, stateKey) => {
  const getPermission = () => getState()[stateKey];
  const setPermission = (status) => setState({ [stateKey]: status });
  return {
    service: {
      getPermission: async () => getPermission(),
      requestPermission: async () => {
        if (getPermission() === 'undetermined') {
          setPermission('granted');
        }
        return getPermission();
      },
    },
    controls: { getPermission, setPermission },
  };
};
