declare module 'pngjs' {
  export class PNG {
    static sync: {
      read(file: Buffer): PNG;
      write(image: PNG, options: {colorType: number}): Buffer;
    };
    data: Buffer;
    constructor(size: {width: number; height: number});
  }
}
