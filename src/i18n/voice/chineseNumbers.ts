const DIGITS = '零一二三四五六七八九';
const PLACES = ['', '十', '百', '千'];

const digitByDigit = (digits: string): string =>
  digits.replace(/\d/g, digit => DIGITS[Number(digit)]);

/** A whole number as it is counted: 二, 十二, 一百零五, 一百一十. */
export function counted(value: number): string {
  const digits = String(value);
  if (digits.length > PLACES.length) {
    return digitByDigit(digits);
  }
  const spelled = [...digitByDigit(digits)]
    .map((digit, i) =>
      digit === '零' ? digit : digit + PLACES[digits.length - 1 - i],
    )
    .join('');
  return spelled
    .replace(/零+/g, '零')
    .replace(/(.)零$/, '$1')
    .replace(/^一十/, '十');
}

/** An amount of something, which begins with 两 and not 二: 两公里, 两百米, but 二十米. */
export const amount = (value: number, traditional: boolean): string =>
  counted(value).replace(/^二(?=$|[百千])/, traditional ? '兩' : '两');

/** Numbers in a road's name or number: G四, S二十, G三一八. */
export const withSpelledNumbers = (name: string): string =>
  name
    .replace(/[０-９]/g, digit => String(digit.charCodeAt(0) - 0xff10))
    .replace(/([A-Z]) (?=\d)/g, '$1')
    .replace(/\d+/g, digits =>
      digits.length > 2 || digits[0] === '0'
        ? digitByDigit(digits)
        : counted(Number(digits)),
    );
