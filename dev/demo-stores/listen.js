/** Starts `app` on HOST and PORT, which default to localhost and `defaultPort`. */
export function startServer(app, {name, defaultPort}) {
  const {HOST = 'localhost', PORT = defaultPort} = process.env;
  const server = app.listen(PORT, HOST, error => {
    if (error) {
      console.error(`${name} failed to start: ${error.message}`);
      process.exit(1);
    }
    console.log(`${name}: http://${HOST}:${server.address().port}`);
  });
}
