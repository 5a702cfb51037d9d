import {InputError, type MapOptions} from './input';

export async function search(
  _input: string,
  _options: MapOptions,
): Promise<void> {
  throw new InputError('search is not built yet');
}
