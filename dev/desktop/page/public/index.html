<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Keepsaid desktop stand-in</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/palette.css" />
        <link rel="stylesheet" href="/page.css" />
        <script defer src="/main.js"></script>
    </head>
    <body>
        <header class="row">
            <div class="grow">
                <h1 id="name">Keepsaid</h1>
                <p class="caption">Keepsaid desktop stand-in · <span id="addresses"></span></p>
            </div>
            <button id="invite" class="primary">Invite a phone</button>
        </header>
        <main>
            <p id="offline" class="banner danger" role="alert" hidden>The desktop stand-in has stopped. Start it again to continue.</p>
            <p id="page-error" class="banner danger" role="alert" hidden></p>
            <p id="inviting" class="banner" role="status" hidden>Open the Sync tab on your phone and accept the request.</p>
            <div id="limit" class="banner danger row" hidden>
                <p class="grow">Pairing is paused after five requests in ten minutes.</p>
                <button id="reset-limit">Allow pairing</button>
            </div>

            <section id="prompt" class="card prompt" aria-labelledby="prompt-title" hidden>
                <h2 id="prompt-title">Pairing request</h2>
                <p id="prompt-message" class="caption"></p>
                <output id="code" aria-label="Pairing code"></output>
                <div id="prompt-actions" class="row">
                    <button id="decline">Decline</button><button id="confirm" class="primary">Codes match</button>
                </div>
            </section>

            <h2 id="phones-title" class="section-title">Phones</h2>
            <ul
                id="phones"
                class="card"
                aria-labelledby="phones-title"
                data-empty="No phone is paired. Start on the phone’s Sync tab, or invite it."></ul>

            <h2 id="recordings-title" class="section-title">Recordings</h2>
            <ul
                id="recordings"
                class="card"
                aria-labelledby="recordings-title"
                data-empty="Recordings appear here when a paired phone sends them."></ul>

            <h2 class="section-title">Simulate a problem</h2>
            <div class="card row faults">
                <label class="row grow"
                    >Transfers
                    <select id="condition">
                        <option value="normal">Full speed</option>
                        <option value="slow">Slow (0.5 MB/s)</option>
                        <option value="stall-halfway">Stall halfway</option>
                        <option value="disk-full">Disk full</option>
                    </select></label
                >
                <button id="drop">Drop connection</button>
            </div>
        </main>

        <dialog id="result-dialog" aria-labelledby="result-title">
            <form id="result-form">
                <h2 id="result-title" dir="auto">Result</h2>
                <input type="hidden" name="phoneId" /><input type="hidden" name="recordingId" />
                <label>Summary<textarea name="summary" rows="3" dir="auto"></textarea></label>
                <label>Action items, one per line<textarea name="actionItems" rows="3" dir="auto"></textarea></label>
                <label>Speaker names<textarea name="speakers" rows="2" placeholder="S1 = Interviewer"></textarea></label>
                <label>Speaker turns (optional)<textarea name="speakerTurns" rows="2" placeholder="00:00-00:12 S1"></textarea></label>
                <p id="result-error" class="banner danger" role="alert" hidden></p>
                <div class="row end"><button id="cancel-result" type="button">Cancel</button><button class="primary">Send</button></div>
            </form>
        </dialog>

        <template id="phone-template">
            <li class="row">
                <div class="grow">
                    <h3><bdi class="name"></bdi></h3>
                    <p class="caption status"></p>
                </div>
                <button>Unpair</button>
            </li>
        </template>
        <template id="recording-template">
            <li>
                <div class="row">
                    <div class="grow">
                        <h3><bdi class="title"></bdi></h3>
                        <p class="caption details"></p>
                    </div>
                    <span class="caption status"></span><button class="tinted">Write result</button>
                </div>
                <p class="caption transcript"></p>
            </li>
        </template>
    </body>
</html>
