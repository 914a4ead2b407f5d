/** Prints the result of `assertion`. A failure sets the exit code, and later checks still run. */
export function runCheck(title: string, assertion: () => void): void {
  try {
    assertion();
    console.log(`✓ ${title}`);
  } catch (error) {
    console.error(`✗ ${title}\n${String(error)}\n`);
    process.exitCode = 1;
  }
}
