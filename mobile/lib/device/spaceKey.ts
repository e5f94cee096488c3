// iOS and Android press the focused control on Space by themselves.
export {}
