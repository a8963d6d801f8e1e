import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers every API client's requests. `apiUrl` is empty in tests, so match on the path. */
export const mockApi = new AxiosMockAdapter(axios);
