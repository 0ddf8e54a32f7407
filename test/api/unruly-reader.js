// A reader that does what its "image" says, and otherwise answers with its process id.
process.on('message', ({ image }) => {
  if (String(image) === 'crash') process.kill(process.pid, 'SIGKILL');
  while (String(image) === 'spin');
  process.send({ status: 'rejected', reason: String(process.pid) });
});
