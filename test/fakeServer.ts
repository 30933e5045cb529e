import { AxiosError } from 'axios';

import { type Phone, RouteError, USER } from './phone';

/** Returns what the fake API holds for `userId`, or `undefined` after her deletion. */
export function getServerRecords(phone: Phone, userId = USER.id) {
  return phone.apiTransport.users.find(({ records }) => records.id === userId)?.records;
}

export function getServerLevels(phone: Phone) {
  const entries = getServerRecords(phone).diary_entries;
  return Object.fromEntries(entries.map(({ date, level }) => [date, level]));
}

/** Makes `route` answer with `status`. Returns the function that restores the route. */
export function refuseRoute(phone: Phone, route: string, status: number) {
  const spy = jest.spyOn(phone.apiTransport.routes, route).mockImplementation(() => {
    throw new RouteError(status, 'validation_error');
  });
  return () => spy.mockRestore();
}

/** Makes the server process the next request to `route`, and the network lose its response. */
export function loseNextResponse(phone: Phone, route: string) {
  const { routes } = phone.apiTransport;
  const handleRequest = routes[route];
  routes[route] = (request) => {
    routes[route] = handleRequest;
    handleRequest(request);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
}

export function grantServerConsent(phone: Phone, kind: string, at = '2027-03-01T09:00:00Z') {
  getServerRecords(phone).consents.push({ kind, granted: true, text_version: 'test', at });
}

/** Makes the user a participant on the server, as if she had joined on another phone. */
export function joinStudyOnServer(phone: Phone, placementDate: string) {
  grantServerConsent(phone, 'study');
  Object.assign(getServerRecords(phone), {
    placement_date: placementDate,
    device_type: 'supported_a',
    study_participation: { pseudonym: 'test', state: 'joined', joined_at: '2027-03-01T09:00:00Z' },
  });
}
