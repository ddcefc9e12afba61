.dialog {
  width: 100%;
  max-width: none;
  max-height: 90dvh;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  color: inherit;
  animation: slide-in var(--duration-sheet) ease-out;
}

.dialog::backdrop {
  background: var(--color-scrim);
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-md)
    calc(var(--space-lg) + env(safe-area-inset-bottom));
}

.titleRow {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-right: -10px;
}

@keyframes slide-in {
  from {
    translate: 0 100%;
  }
}

@media (min-width: 720px) {
  .dialog {
    width: 560px;
    margin: auto;
    border-radius: var(--radius-sheet);
    animation: none;
  }
  .content {
    padding: var(--space-md) var(--space-xl) var(--space-xl);
  }
}
