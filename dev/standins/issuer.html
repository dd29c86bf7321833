<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Local work account</title>
    <style>
      form {
        display: grid;
        gap: 12px;
        max-width: 340px;
        margin: 48px auto;
        font-family: system-ui;
      }
      input,
      button {
        padding: 12px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Local work account</h1>
      <p>This page stands in for Microsoft. Each address that you type is an account of its own.</p>
      <label for="email">Work e-mail</label>
      <input id="email" name="email" type="email" required autofocus />
      <button>Sign in</button>
    </form>
  </body>
</html>
