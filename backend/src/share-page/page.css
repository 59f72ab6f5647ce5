:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --surface: #fff;
  --ground: #dee5e5;
  --line: #e2e8f0;
  --heading: #111827;
  --muted: #475569;
  --green: #047857;
  --green-tint: #ecfdf3;
  --orange: #c2410c;
  --warning: #92400e;
  --warning-tint: #fffbeb;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c1217;
    --surface: #161e25;
    --ground: #1a252d;
    --line: #2f3b45;
    --heading: #f9fafb;
    --muted: #9aa8bb;
    --green: #34d399;
    --green-tint: #0e2f27;
    --orange: #fb923c;
    --warning: #fbbf24;
    --warning-tint: #33290f;
    --danger: #fb8f8f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--heading);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 30rem;
  margin: auto;
  padding: 16px;
}
h1 {
  font-size: 1.6rem;
  line-height: 1.3;
}
p,
small {
  display: block;
  color: var(--muted);
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 20px;
  font-size: 1.1rem;
}
.mark {
  height: 28px;
  fill: none;
  stroke: #10b981;
  stroke-width: 16;
  stroke-linecap: round;
}
.mark .joining {
  stroke: #fb923c;
}
.pill {
  margin-left: auto;
  padding: 4px 12px;
  border-radius: 1rem;
  background: var(--green-tint);
  color: var(--green);
  font-size: 0.8rem;
  font-weight: 600;
}
.pill::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: currentColor;
}
.silent,
#reconnecting {
  background: var(--warning-tint);
  color: var(--warning);
}
#reconnecting {
  padding: 8px 16px;
  text-align: center;
  font-size: 0.875rem;
}
/* With no connection, the page stops saying "Live" and counting minutes that it cannot update. */
#reconnecting[hidden] ~ main .if-disconnected,
#reconnecting:not([hidden]) ~ main .if-connected,
[hidden] {
  display: none;
}

figure,
section,
ol {
  margin-top: 12px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
}
figure {
  position: relative;
  margin-top: 16px;
  overflow: hidden;
  background: var(--ground);
}
figcaption {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 1px 14px 2px 8px;
  border-top-left-radius: 8px;
  background: var(--ground);
  font-size: 0.7rem;
}
figcaption a {
  color: var(--muted);
  text-decoration: none;
}

.streets {
  display: block;
}
.map {
  position: absolute;
  inset: 0;
  /* On a layer of its own, the car moves without the streets being painted again. */
  will-change: transform;
}
.map text {
  fill: var(--muted);
  stroke: var(--ground);
  stroke-width: 3;
  stroke-linejoin: round;
  paint-order: stroke;
  font-size: 12px;
  text-anchor: middle;
  dominant-baseline: middle;
}
.map polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.casing {
  stroke: var(--surface);
  stroke-width: 10;
}
.route {
  stroke: var(--green);
  stroke-width: 5;
}
.pickup {
  fill: var(--surface);
  stroke: var(--green);
  stroke-width: 5;
}
.stop {
  fill: var(--surface);
  stroke: var(--muted);
  stroke-width: 3;
}
.drop-off {
  fill: var(--orange);
  stroke: var(--surface);
  stroke-width: 2;
}
.car {
  fill: var(--surface);
}
.car .halo {
  fill: var(--green);
  opacity: 0.2;
}
.car .body {
  fill: var(--heading);
  stroke: var(--surface);
  stroke-width: 2.5;
}

section {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 16px;
}
.plate {
  flex: none;
  padding: 3px 10px;
  border: 2px solid #111827;
  border-radius: 6px;
  background: #fff;
  color: #111827;
  font-weight: 700;
}
.plate.taxi {
  background: #facc15;
}

ol {
  padding: 16px;
  list-style: none;
}
li {
  position: relative;
  padding: 0 0 14px 28px;
}
li::before,
li::after {
  content: '';
  position: absolute;
  box-sizing: border-box;
}
li::before {
  top: 5px;
  left: 0;
  width: 14px;
  height: 14px;
  border: 3px solid var(--muted);
  border-radius: 50%;
}
li::after {
  top: 23px;
  bottom: -1px;
  left: 6px;
  width: 2px;
  background: var(--line);
}
li:first-child::before {
  border: 4px solid var(--green);
}
li:last-child {
  padding-bottom: 0;
}
li:last-child::before {
  border: 7px solid var(--orange);
  border-radius: 4px;
}
li:last-child::after {
  content: none;
}

.open-maps,
.call-112 {
  display: block;
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 24px;
  background: var(--green);
  color: var(--page);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.open-maps:active,
.call-112:active {
  opacity: 0.8;
}

.emergency {
  display: block;
  margin-top: 8px;
  padding: 12px;
  color: var(--danger);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.sos h1 {
  color: var(--danger);
}
.sos h2 {
  margin-top: 12px;
  font-size: 1rem;
}
.call-112 {
  background: var(--danger);
}
.phone {
  fill: var(--danger);
}
.phone .halo {
  opacity: 0.2;
}
.phone .body {
  stroke: var(--surface);
  stroke-width: 3;
}

.over {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 90dvh;
  text-align: center;
}
.over .mark {
  height: 72px;
  margin-bottom: 8px;
}
