<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Keepsaid</title>
        <link rel="icon" href="data:," />
        <!-- The dev server serves Inter, because Metro does not bundle the files that a style sheet refers to. -->
        <link rel="stylesheet" href="/dev-server/inter/wght.css" />
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
