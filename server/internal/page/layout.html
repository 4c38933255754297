<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · Foyer</title>
  <style>
    * { box-sizing: border-box; }
    body { margin: 0; font: 16px/1.5 Inter, system-ui, sans-serif; color: #252525; background: #fff; }
    header { padding: 32px 16px 56px; background: #0065f4; color: #fff; font-size: 24px; font-weight: 700; text-align: center; }
    main { width: min(560px, 100% - 32px); margin: -28px auto 32px; padding: 24px; border: 1px solid #e7e7e7; border-radius: 16px; background: #fff; box-shadow: 0 2px 8px #00000014; }
    h1 { margin: 0 0 12px; font-size: 24px; line-height: 32px; }
    h2 { margin: 24px 0 4px; font-size: 18px; }
    a { color: #0851c5; }
    label { display: block; margin-top: 16px; font-weight: 600; }
    input { width: 100%; height: 52px; margin-top: 6px; padding: 0 16px; border: 1px solid #6d6d6d; border-radius: 16px; background: #f6f6f6; font: inherit; font-weight: 400; }
    button, .button { display: block; width: 100%; margin-top: 24px; padding: 14px 24px; border: 0; border-radius: 26px; background: #0065f4; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    button.danger { background: #b91c1c; }
    .error, .success { padding: 12px 16px; border-radius: 16px; }
    .error { background: #fdeded; color: #82181a; }
    .success { background: #e8f9ee; color: #007a2d; }
    .code { padding: 16px; border-radius: 16px; background: #edf8ff; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center; }
  </style>
</head>
<body>
  <header>Foyer</header>
  <main>
    <h1>{{.Title}}</h1>
    {{template "content" .}}
  </main>
</body>
</html>
