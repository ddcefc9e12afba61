/** Starts `app` on PORT, or on `defaultPort`, on every interface so that a phone can reach it. */
export function startServer(app, {name, defaultPort}) {
  const server = app.listen(process.env.PORT ?? defaultPort, error => {
    if (error) {
      console.error(`${name} failed to start: ${error.message}`);
      process.exit(1);
    }
    console.log(`${name}: http://localhost:${server.address().port}`);
  });
}
