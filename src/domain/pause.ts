/** Lets input and drawing through. */
export function pause(): Promise<void> {
  return new Promise((resume) => setTimeout(resume));
}
