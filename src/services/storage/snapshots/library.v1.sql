-- library.db at schema version 1. Released data has this form, so this file is never edited.
CREATE TABLE categories (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
CREATE TABLE points (sequence INTEGER PRIMARY KEY, record TEXT NOT NULL) STRICT;
INSERT INTO categories VALUES ('c1', '{"id":"c1","name":"Flitsers 📷","color":"#EF4444","icon":"cctv","enabled":false,"mode":"distance","radiusM":750,"strength":4,"warningTimeS":20,"matchDirection":true,"soundId":"sonar","loop":true,"speed":1.25,"speak":true,"vibrate":false,"mute":true}');
INSERT INTO points VALUES (0, '[0,"p1",52.02578,4.36073,"A13 Delft-Noord","c1",false,"gpx",1800000000000,1800000060000,"Behind the bridge","fixed",112.65408,325.5,true]');
INSERT INTO points VALUES (4100, '[4100,"p2",-33.8688,151.2093,"Marked at 08:12","uncategorised",true,"manual",1800000120000,1800000120000,null,null,null,null,null]');
PRAGMA user_version = 1;
