import { render } from '@testing-library/react-native';
import { AppProviders } from '@/components/shell/AppProviders';
import { api, ApiError } from '@/lib/api/client';
import { route } from './router';

/** Renders inside the app's providers. `params` are the route's. */
export function renderInApp(element, params = {}) {
  route.params = params;
  return render(element, { wrapper: AppProviders });
}

/**
 * Answers API calls from a table such as `{ 'GET /teams': reply, 'POST /x': (body) => reply }`.
 * A function may throw an `ApiError`. Any other call fails as `offline`.
 */
export function answerApi(replies) {
  for (const method of ['get', 'post', 'put', 'delete'] as const) {
    jest.spyOn(api, method).mockImplementation(async (path, sent) => {
      const call = `${method.toUpperCase()} ${path}`;
      if (!(call in replies)) throw new ApiError('offline');
      return typeof replies[call] === 'function' ? replies[call](sent) : replies[call];
    });
  }
}
