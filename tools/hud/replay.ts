import {InputError, type MapOptions} from './input';

export async function replay(
  _input: string,
  _options: MapOptions,
): Promise<void> {
  throw new InputError('replay is not built yet');
}
