.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  max-width: 420px;
  margin: 0 auto;
  padding: clamp(24px, 6vw, 80px) 0 var(--space-xxl);
  text-align: center;
}

.title {
  margin: var(--space-md) 0 var(--space-xxs);
  font: var(--font-heading);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  justify-content: center;
  margin-top: var(--space-lg);
}
.actions:empty {
  display: none;
}
.actions > :is(a, button) {
  min-width: 200px;
}
