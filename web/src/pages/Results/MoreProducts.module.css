/* Without `overflow-anchor`, the browser would keep this in view and scroll past the new page. */
.more {
  display: grid;
  max-width: 360px;
  margin: var(--space-xl) auto 0;
  overflow-anchor: none;
}
