* {
  box-sizing: border-box;
}
body {
  --brand: #1d1d1f;
  --display: Georgia, 'Times New Roman', serif;
  --sans: system-ui, 'Helvetica Neue', Arial, sans-serif;
  --radius: 0;
  margin: 0;
  color: #1d1d1f;
  background: #fff;
  font: 15px/1.5 var(--sans);
}
.fennel-finch {
  --brand: #3d4a36;
}
.northgate {
  --brand: #1b2a44;
  --display: var(--sans);
}
.northgate .wordmark,
.lacquer-room .wordmark {
  font-size: 17px;
  letter-spacing: 0.22em;
  text-transform: uppercase;
}
.daybreak {
  --brand: #b4431a;
  --display: var(--sans);
  --radius: 6px;
}
.little-tern {
  --brand: #1f6596;
  --display: var(--sans);
  --radius: 24px;
}
.lacquer-room {
  --brand: #5b1733;
}
.bolt-bobbin {
  --brand: #254f55;
  --radius: 6px;
}
.hearthwell {
  --brand: #6a4a32;
}
.kiln-lane {
  --brand: #8a4630;
  --radius: 24px;
}
header {
  border-bottom: 1px solid #ededed;
  text-align: center;
}
.banner {
  margin: 0;
  padding: 6px;
  color: #fff;
  background: var(--brand);
  font-size: 12px;
}
.wordmark {
  display: inline-block;
  color: var(--brand);
  font: 700 22px/52px var(--display);
  text-decoration: none;
}
main {
  max-width: 1040px;
  margin: auto;
}
h1,
h2 {
  margin: 0;
  font: 600 23px/1.25 var(--display);
}
h2 {
  margin-bottom: 16px;
  font-size: 19px;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  background: #f7f7f7;
}
section,
.details {
  padding: 20px 16px;
}
.intro {
  padding: 40px 16px 20px;
  text-align: center;
}
.intro a {
  color: var(--brand);
  line-height: 64px;
}
.price {
  margin: 4px 0 16px;
  font-size: 17px;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  font-size: 14px;
}
.swatch {
  width: 44px;
  height: 44px;
  border: 4px solid #fff;
  border-radius: 50%;
  box-shadow: inset 0 0 0 1px #0002;
}
.swatch[aria-current='true'] {
  outline: 1.5px solid #1d1d1f;
  outline-offset: -1.5px;
}
label {
  flex: 1;
  border: 1px solid #d1d1d1;
  border-radius: var(--radius);
  line-height: 44px;
  text-align: center;
  cursor: pointer;
}
label:has(:checked, :focus-visible) {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}
input {
  position: absolute;
  opacity: 0;
}
button {
  width: 100%;
  min-height: 50px;
  border: 0;
  border-radius: var(--radius);
  color: #fff;
  background: var(--brand);
  font: 600 15px var(--sans);
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
#notice {
  inset: auto 16px 24px;
  padding: 14px 20px;
  border: 0;
  border-radius: 8px;
  color: #fff;
  background: #1d1d1f;
}
details {
  border-block: 1px solid #ededed;
}
summary {
  font-weight: 600;
  line-height: 48px;
  cursor: pointer;
}
details p {
  margin-top: 0;
}
.grid {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 20px 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.grid a {
  display: grid;
  color: inherit;
  font-size: 14px;
  text-decoration: none;
}
.grid strong {
  margin-top: 8px;
  font-weight: 600;
}
.grid span,
footer {
  color: #555;
  font-size: 13px;
}
footer {
  margin-top: 24px;
  padding: 32px 16px;
  background: #f7f7f7;
  text-align: center;
}
@media (min-width: 720px) {
  article {
    display: grid;
    grid-template-columns: 6fr 5fr;
    gap: 24px;
    padding: 32px 16px;
  }
  .grid {
    grid-template-columns: repeat(4, 1fr);
  }
}
