export const notices = {
  stream_unavailable: 'This server cannot stream events now. Poll instead.',
  too_many_streams: 'An account may have at most {{max}} streams open.',
};
