// React's development build reads the clock and captures a stack trace for each element. The
// preset's mock clock records every call, and Jest raises the trace limit to 100 frames.
performance.now = Date.now
Error.stackTraceLimit = 10
