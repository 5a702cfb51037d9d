export interface ShortLinks {}
