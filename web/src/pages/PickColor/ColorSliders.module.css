.sliders {
  margin-top: clamp(4px, 1.4vw, 20px);
}
.slider {
  display: grid;
  grid-template-columns: 5.5rem 1fr;
  align-items: center;
  color: var(--color-text-secondary);
  font: var(--font-card-title);
  font-weight: 400;
}
.slider input {
  width: 100%;
  height: var(--size-touch-target);
  margin: 0;
  border-radius: var(--radius-control);
  background: none;
  appearance: none;
  cursor: pointer;
}

/* A browser drops a whole rule that names the other's pseudo-element, so they stay apart. */
.slider input::-webkit-slider-runnable-track {
  height: 8px;
  border-radius: var(--radius-full);
  background: var(--track);
  box-shadow: var(--hairline);
}
.slider input::-moz-range-track {
  height: 8px;
  border-radius: var(--radius-full);
  background: var(--track);
  box-shadow: var(--hairline);
}
.slider input::-webkit-slider-thumb {
  width: 26px;
  height: 26px;
  margin-top: -9px;
  border-radius: 50%;
  background: var(--color-surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  appearance: none;
}
.slider input::-moz-range-thumb {
  width: 26px;
  height: 26px;
  border: 0;
  border-radius: 50%;
  background: var(--color-surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
}
