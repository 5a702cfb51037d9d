import {InputError, type MapOptions} from './input';

export async function route(
  _input: string,
  _options: MapOptions,
): Promise<void> {
  throw new InputError('route is not built yet');
}
