/** `₹1,25,000` or `₹12.50`: Indian digit grouping, with paise only when there are some. */
export function formatRupees(amountInr: number): string {
  const fractionDigits = Number.isInteger(amountInr) ? 0 : 2;
  const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
  return `₹${amountInr.toLocaleString('en-IN', options)}`;
}
