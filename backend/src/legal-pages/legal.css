:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --surface: #fff;
  --text: #1e293b;
  --line: #5d6c82;
  --green: #047857;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c1217;
    --surface: #161e25;
    --text: #e2e8f0;
    --line: #9aa8bb;
    --green: #34d399;
    --danger: #fb8f8f;
  }
}

body {
  max-width: 40rem;
  margin: auto;
  padding: 8px 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 12px 0;
  font-size: 1.6rem;
  line-height: 1.3;
}
h2 {
  margin: 28px 0 0;
  font-size: 1.1rem;
}
p,
ul {
  margin: 8px 0;
}
ul {
  padding-left: 20px;
}
li {
  margin-top: 6px;
}
a {
  color: var(--green);
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 20px;
}
header {
  justify-content: space-between;
}
header b {
  color: var(--green);
  font-size: 1.2rem;
}
header a,
nav a {
  padding: 10px 0;
}
nav {
  margin-top: 24px;
}

form {
  margin-top: 16px;
}
input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 8px 16px;
  font: inherit;
}
input {
  margin: 4px 0 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
}
button {
  border: 0;
  border-radius: 24px;
  background: var(--green);
  color: var(--page);
  font-weight: 600;
}
button:active,
button:disabled {
  opacity: 0.6;
}
#code-form button {
  background: var(--danger);
}
#problem {
  color: var(--danger);
}
#deleted {
  color: var(--green);
  font-weight: 600;
}
