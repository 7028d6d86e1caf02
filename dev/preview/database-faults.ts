import type { Services } from '@trade-service/mobile/src/services/services.ts';

/**
 * Makes statements hang or fail while `sessionStorage.databaseFault` is "hang" or "fail", to show the screens' loading
 * and error states.
 */
export function addDatabaseFaults(openDatabase: Services['openDatabase']): Services['openDatabase'] {
  return async (name) => {
    const connection = await openDatabase(name);
    return {
      query(sql, parameters) {
        const fault = sessionStorage.getItem('databaseFault');
        if (fault === 'hang') return new Promise(() => undefined);
        if (fault === 'fail') return Promise.reject(new Error('sessionStorage.databaseFault is "fail"'));
        return connection.query(sql, parameters);
      },
    };
  };
}
