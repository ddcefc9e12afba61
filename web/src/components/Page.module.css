.wide {
  max-width: 1040px;
  margin: 0 auto;
}
.narrow {
  max-width: 680px;
  margin: 0 auto;
}

.titleRow {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--size-touch-target);
  margin: clamp(12px, 2.8vw, 40px) 0 clamp(8px, 1.6vw, 20px);
}
