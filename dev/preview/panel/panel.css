@font-face {
  font-family: Comfortaa;
  src: url('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf');
}
:root {
  color: #f7f3e8;
  background: #060c1e;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color-scheme: dark;
  accent-color: #ffc94d;
}
body {
  margin: 0;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 16px;
}
iframe {
  border: 10px solid #000;
  border-radius: 36px;
  background: #0b1530;
  box-shadow: 0 0 0 2px #33467c;
}
aside {
  display: grid;
  gap: 10px;
  width: 400px;
}
h1,
h2 {
  margin: 0;
  font-family: Comfortaa, sans-serif;
}
h1 {
  color: #ffc94d;
  font-size: 22px;
}
h2 {
  font-size: 15px;
}
p {
  margin: 0;
  color: #b4c0dc;
}
section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #16234a;
}
label,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 6px;
}
.row {
  gap: 6px 14px;
}
button,
select {
  padding: 5px 12px;
  border: 1px solid #7384b5;
  border-radius: 999px;
  color: inherit;
  background: #21315f;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
svg {
  width: 100%;
  height: 130px;
  border-radius: 12px;
  background: #0b1530;
  cursor: crosshair;
}
