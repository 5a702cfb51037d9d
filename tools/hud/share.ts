import {InputError, type MapOptions} from './input';

export async function share(
  _input: string,
  _options: MapOptions,
): Promise<void> {
  throw new InputError('share is not built yet');
}
