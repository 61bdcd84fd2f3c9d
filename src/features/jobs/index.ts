export { JobStatus } from './components/JobStatus';
export { type Job, useJob } from './hooks/useJob';
