/** Prints one line per value. Control characters become spaces, so users' text stays text in a terminal. */
export function printLines(...lines: string[]): void {
  for (const line of lines) console.log(line.replace(/\p{Cc}/gu, ' '));
}
