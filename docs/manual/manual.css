/* A page has a phone's proportions, so the text is readable without zooming. */
@page {
  size: 390px 736px;
  margin: 0;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: #1f2937;
  font:
    14px/1.42 Roboto,
    system-ui,
    sans-serif;
  counter-reset: page-number;
}
section {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 390px;
  height: 736px;
  padding: 26px 24px 34px;
  overflow: hidden;
  background: #faf8f5;
  break-after: page;
  counter-increment: page-number;
}
section > * {
  flex-shrink: 0;
}
section:not(.cover)::after {
  content: counter(page-number);
  position: absolute;
  right: 24px;
  bottom: 12px;
  color: #6b7280;
  font-size: 11px;
}
h1 {
  font-size: 44px;
  font-weight: 800;
  line-height: 1.1;
}
h2 {
  font-size: 25px;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.3px;
}
h3 {
  margin-top: 4px;
  color: #6b7280;
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
ol,
ul {
  display: grid;
  gap: 7px;
  padding-left: 20px;
}
li::marker {
  color: #2563eb;
  font-weight: 700;
}
code {
  color: #1d4ed8;
  font:
    500 13px Roboto,
    system-ui,
    sans-serif;
}
.cover {
  justify-content: center;
  gap: 14px;
  padding: 36px;
  background: #0b1220;
  color: #f8fafc;
}
.cover img {
  width: 96px;
  border-radius: 22px;
}
.cover p {
  color: #94a3b8;
  font-size: 17px;
}
.cover nav {
  display: grid;
  margin-top: 14px;
}
.cover a {
  display: flex;
  justify-content: space-between;
  padding: 6px 0;
  border-top: 1px solid #334155;
  color: inherit;
  text-decoration: none;
}
.figure {
  display: grid;
  grid-template-columns: 158px 1fr;
  gap: 16px;
  align-items: center;
}
.figure img {
  width: 100%;
  border: 3px solid #1f2937;
  border-radius: 18px;
}
.figure div {
  display: grid;
  gap: 10px;
}
.card,
.note {
  padding: 10px 14px;
  border-radius: 14px;
  background: #fff;
}
.note {
  background: #ffedd5;
}
dl.card {
  display: grid;
  gap: 1px;
}
dt {
  font-weight: 700;
}
dd:not(:last-child) {
  margin-bottom: 6px;
}
ul.card {
  padding-left: 32px;
}
