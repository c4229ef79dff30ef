import { runCli } from './run-cli';

void runCli(process.argv.slice(2), {
  // npm runs a script in the project's root, and sets INIT_CWD to where it was called.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  now: new Date(),
  writeOutput: (chunk) => void process.stdout.write(chunk),
  writeError: (text) => void process.stderr.write(text),
}).then((exitCode) => {
  process.exitCode = exitCode;
});
