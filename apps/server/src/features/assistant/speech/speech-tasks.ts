// The tasks of the speech worker.
export { runFlite } from './run-flite';
export { summarizeMp3 } from './summarize-mp3';
