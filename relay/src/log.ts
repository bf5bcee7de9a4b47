/** Has no field for free text, because error messages and SMTP replies can quote the recipient. */
export interface LogEntry {
  event: 'listening' | 'stopping' | 'digestRequest' | 'smtpFailure' | 'internalError';
  port?: number;
  status?: number;
  durationMs?: number;
  errorCode?: string;
  smtpReplyCode?: number;
}

export type Log = (entry: LogEntry) => void;

export const logToStdout: Log = (entry) => {
  console.log(JSON.stringify({ time: new Date().toISOString(), ...entry }));
};
