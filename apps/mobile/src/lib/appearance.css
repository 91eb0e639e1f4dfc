:focus-visible {
  outline: 3px solid #3b82f6;
  outline-offset: -1px;
}

/* expo-camera mirrors a camera that reports no facing, which reverses a cover's lettering. */
video {
  transform: none !important;
}

#announcer {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
