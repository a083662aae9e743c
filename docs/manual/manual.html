<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Roadcue manual</title>
    <link rel="stylesheet" href="manual.css" />
  </head>
  <body>
    <section class="cover">
      <img src="../../assets/images/icon.png" alt="" />
      <h1>Roadcue</h1>
      <p>
        Alerts for your own lists of speed cameras and other points, offline and with the screen
        locked.
      </p>
      <nav>
        <a href="#start">Your first alert <span>2</span></a>
        <a href="#import">Import a file <span>3</span></a>
        <a href="#radar">The radar <span>4</span></a>
        <a href="#background">With the screen locked <span>5</span></a>
        <a href="#categories">Choose how you are warned <span>6</span></a>
        <a href="#search">Find points <span>7</span></a>
        <a href="#map">The map <span>8</span></a>
        <a href="#tidy">Tidy up and export <span>9</span></a>
        <a href="#help">If you get no alert <span>10</span></a>
      </nav>
    </section>

    <section id="start">
      <h2>Your first alert</h2>
      <div class="figure">
        <img src="../images/home.png" alt="The Home screen" />
        <ol>
          <li>Download a camera list. Roadcue comes without one.</li>
          <li>On Home, tap <b>Import</b> and choose the file.</li>
          <li>Allow precise location.</li>
          <li>Open <b>Radar</b>, or switch <b>Background</b> on and lock the phone.</li>
          <li>Drive. You hear one alert 500 m before each point ahead.</li>
        </ol>
      </div>
      <p class="note">
        <b>Check the law where you drive.</b> Camera warnings are restricted in some countries,
        among them France, Germany and Switzerland. Road signs always come first, and a list can be
        wrong or out of date. Set Roadcue up before you move off.
      </p>
      <dl class="card">
        <dt>Free version</dt>
        <dd>
          Up to 500 points, with an ad. Points are lost when the app closes, so export them first.
        </dd>
        <dt>Full version</dt>
        <dd>Up to 100,000 points, saved on your phone. No ads.</dd>
      </dl>
    </section>

    <section id="import">
      <h2>Import a file</h2>
      <div class="figure">
        <img src="../images/import.png" alt="The preview of an import" />
        <div>
          <p>
            Roadcue reads TXT, CSV, ASC, GPX, KML, KMZ, OV2, RUPI and ZIP files. You can also open
            one with Roadcue from your browser or mail.
          </p>
          <p>Nothing changes until you tap <b>Import</b>, and you can undo it afterwards.</p>
        </div>
      </div>
      <dl class="card">
        <dt>Is the country right?</dt>
        <dd>If not, tap Swap lat/lon or choose the columns.</dd>
        <dt>Are the speed limits right?</dt>
        <dd>Files do not say km/h or mph, so check the unit.</dd>
        <dt>Next month’s file</dt>
        <dd>Roadcue recognises it and offers Replace. Your own points and your edits stay.</dd>
        <dt>Too many points?</dt>
        <dd>Those nearest to you are kept, or choose a region.</dd>
      </dl>
    </section>

    <section id="radar">
      <h2>The radar</h2>
      <div class="figure">
        <img src="../images/radar.png" alt="The radar during an alert" />
        <div>
          <p>You are the arrow, and up is the way you are driving.</p>
          <p>
            Points in the blue cone are ahead of you and glow. A point that is alerting pulses, and
            the banner counts down to it.
          </p>
          <p>Your speed turns red when you are over that point’s limit.</p>
        </div>
      </div>
      <dl class="card">
        <dt>Mark here</dt>
        <dd>One tap adds a point where you are, with your direction of travel. Name it later.</dd>
        <dt>Mute</dt>
        <dd>
          Silences every alert. It ends when Background starts or stops, or after 30 minutes
          standing still.
        </dd>
        <dt>Windscreen mode</dt>
        <dd>
          The button above the radar mirrors your speed and the alert, to reflect in the windscreen
          at night.
        </dd>
      </dl>
    </section>

    <section id="background">
      <h2>With the screen locked</h2>
      <p>
        Switch <b>Background</b> on, on Home or Radar. Then lock the phone or open your navigation
        app. Music turns down for each alert and comes back afterwards.
      </p>
      <h3>What it needs</h3>
      <ul class="card">
        <li>Precise location, set to <b>Always</b> or <b>Allow all the time</b>.</li>
        <li>Notifications, which show each alert above other apps.</li>
      </ul>
      <h3>How you know that it is on</h3>
      <p>
        Android shows a Roadcue notification, and removing it stops Background. An iPhone shows its
        blue location indicator.
      </p>
      <p>
        If a permission is withdrawn, you get a warning sound and a notification. Background never
        starts by itself: switch it on again after you close the app or restart the phone.
      </p>
      <h3>Battery</h3>
      <p>
        Roadcue checks your position less often while no point is near. <b>Battery saver</b> in
        Settings stretches that to every 15 seconds, and still speeds up in time for each point.
      </p>
      <h3>Privacy</h3>
      <p>
        There is no account and no tracking. Settings, Privacy lists exactly what leaves the phone.
      </p>
    </section>

    <section id="categories">
      <h2>Choose how you are warned</h2>
      <div class="figure">
        <img src="../images/category.png" alt="The settings of a category" />
        <div>
          <p>Each category has its own alert. Find them in Settings, <b>Categories</b>.</p>
          <p>
            <b>Smart</b> alerts only when you are heading towards a point. A higher strength ignores
            more side roads.
          </p>
          <p><b>Distance</b> alerts for every point within the radius.</p>
        </div>
      </div>
      <dl class="card">
        <dt>Earlier at speed</dt>
        <dd>
          Warns you 10 to 40 seconds ahead, however fast you drive. 20 seconds suits the motorway.
        </dd>
        <dt>Match direction</dt>
        <dd>Skips cameras for the opposite carriageway, if your list gives directions.</dd>
        <dt>Sound and speech</dt>
        <dd>
          Pick a sound, loop it until you pass, or have the distance and limit spoken. Preview plays
          it.
        </dd>
      </dl>
    </section>

    <section id="search">
      <h2>Find points</h2>
      <div class="figure">
        <img src="../images/list.png" alt="The list with a search" />
        <div>
          <p>
            In the <b>List</b>, type part of a name, or tap Region, Near me, Category or Duplicates.
          </p>
          <p>Show the result on the map, export it, or select points to delete or move them.</p>
          <p><b>Keep only these</b>, under More, deletes the rest.</p>
          <p><b>Alert only these</b> silences all other points until you tap Alert all.</p>
        </div>
      </div>
      <dl class="card">
        <dt><code>dist(gps) &lt; 5 km</code></dt>
        <dd>Within 5 km of you</dd>
        <dt><code>limit &lt;= 50 and name ~ school</code></dt>
        <dd>A low limit, with “school” in the name</dd>
        <dt><code>not category = "Red lights"</code></dt>
        <dd>Everything outside one category</dd>
        <dt><code>lat &gt; 45 and lon &lt; 10</code></dt>
        <dd>North of 45° and west of 10°</dd>
      </dl>
    </section>

    <section id="map">
      <h2>The map</h2>
      <div class="figure">
        <img src="../images/map.png" alt="The map with a selected point" />
        <div>
          <p><b>Tap</b> a marker to see its alert radius, and to edit or delete it.</p>
          <p><b>Hold</b> a marker and drag to move it.</p>
          <p><b>Hold</b> the map to add a point.</p>
          <p><b>Tap</b> a number to zoom in on its points.</p>
        </div>
      </div>
      <dl class="card">
        <dt>Undo and Redo</dt>
        <dd>They go back over your last 100 changes, until the app closes.</dd>
        <dt>Show filtered</dt>
        <dd>Shows only the result of your last search.</dd>
        <dt>Offline</dt>
        <dd>
          Areas that you have looked at stay available. Elsewhere the map is grey, and you can still
          edit.
        </dd>
      </dl>
    </section>

    <section id="tidy">
      <h2>Tidy up and export</h2>
      <div class="figure">
        <img src="../images/duplicates.png" alt="Groups of duplicate points" />
        <div>
          <p>Lists from different sources often hold the same camera.</p>
          <p>Open <b>Duplicates</b> in Settings and choose how close two points must be.</p>
          <p><b>Keep first of each</b> deletes the others. You can undo it.</p>
        </div>
      </div>
      <p>Export all points, a search result or one category from Settings, <b>Export</b>.</p>
      <dl class="card">
        <dt>Roadcue file</dt>
        <dd>
          Keeps everything, categories and alert settings too. Use it as a backup or for a new
          phone.
        </dd>
        <dt>KML</dt>
        <dd>For Google Earth and other map apps.</dd>
      </dl>
    </section>

    <section id="help">
      <h2>If you get no alert</h2>
      <dl class="card">
        <dt>Does Home show a notice?</dt>
        <dd>
          It tells you when location is not allowed, alerts are muted, or only some points alert.
        </dd>
        <dt>Was the screen locked?</dt>
        <dd>Then Background must be on.</dd>
        <dt>Were you driving slowly?</dt>
        <dd>Nothing alerts below the minimum speed in Settings, 10 km/h at first.</dd>
        <dt>Is the point just round a bend?</dt>
        <dd>Lower the category’s strength, or choose Distance.</dd>
        <dt>Did you pass it a moment ago?</dt>
        <dd>A point alerts again only after you have been 200&nbsp;m outside its radius.</dd>
        <dt>Is the category on?</dt>
        <dd>Check its switch and Mute, then tap Preview. Alerts play at the media volume.</dd>
        <dt>Is there a GPS signal?</dt>
        <dd>Tunnels and heated windscreens block it. The radar says when it is lost.</dd>
        <dt>Does Android stop Background?</dt>
        <dd>In the phone’s settings, set battery use for Roadcue to Unrestricted.</dd>
      </dl>
    </section>
  </body>
</html>
