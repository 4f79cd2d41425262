<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>%WEB_TITLE%</title>
        <link rel="icon" href="data:," />
        <style>
            :root {
                --safe-area-top: env(safe-area-inset-top);
                --safe-area-bottom: env(safe-area-inset-bottom);
                color-scheme: light dark;
            }

            /* A phone's scroll indicators take no width. */
            * {
                scrollbar-width: none;
            }

            /* A text field draws its own focus border. */
            input,
            textarea {
                outline: none;
            }

            html,
            body {
                height: 100%;
            }

            body {
                display: flex;
                align-items: center;
                justify-content: center;
                overflow: hidden;
                background: light-dark(#e7e5e4, #262626);
            }

            #root {
                position: relative;
                display: flex;
                width: 100%;
                height: 100%;
                overflow: clip;
            }

            @media (min-width: 600px) {
                #root {
                    width: 390px;
                    max-height: 844px;
                    border-radius: 20px;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
