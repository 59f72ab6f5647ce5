// Every Indian script, from Devanagari to Malayalam, keeps its digits at 0x66–0x6F of its block.
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

export function toWesternDigits(typed: string): string {
  return typed.replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) % 0x80) - 0x66));
}
