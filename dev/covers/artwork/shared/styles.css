@font-face {
  font-family: 'Bangers';
  src: url('../../../../node_modules/@expo-google-fonts/bangers/400Regular/Bangers_400Regular.ttf');
}
@font-face {
  font-family: 'Alfa Slab One';
  src: url('../../../../node_modules/@expo-google-fonts/alfa-slab-one/400Regular/AlfaSlabOne_400Regular.ttf');
}
@font-face {
  font-family: 'Cinzel Decorative';
  src: url('../../../../node_modules/@expo-google-fonts/cinzel-decorative/700Bold/CinzelDecorative_700Bold.ttf');
}
@font-face {
  font-family: 'Barlow Condensed';
  src: url('../../../../apps/mobile/assets/fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: 'Inter';
  src: url('../../../../apps/mobile/assets/fonts/Inter-SemiBold.ttf');
}

body {
  --ink: #17121a;
  margin: 0;
  overflow: hidden;
}
body > svg {
  display: block;
  fill: var(--ink);
  font-family: 'Barlow Condensed';
  stroke-linejoin: round;
  text-anchor: middle;
}
text {
  paint-order: stroke;
}

.comic {
  font-family: 'Bangers';
  letter-spacing: 0.03em;
}
.slab-serif {
  font-family: 'Alfa Slab One';
}
.ornate {
  font-family: 'Cinzel Decorative';
}
.sans {
  font-family: 'Inter';
}

.inked {
  stroke: var(--ink);
  stroke-width: 4;
  stroke-linecap: round;
}

/* Block lettering. The element's `color` attribute sets the colour of the extruded sides. */
.extruded {
  filter: drop-shadow(1px 1px 0) drop-shadow(2px 2px 0) drop-shadow(2px 3px 0)
    drop-shadow(4px 5px 0) drop-shadow(3px 3px 0 var(--ink)) drop-shadow(-1px -1px 0 var(--ink));
}

/* Thickens the lower right contour, as a brush does. */
.contoured {
  filter: drop-shadow(3px 4px 0 var(--ink)) drop-shadow(-1px -1px 0 var(--ink));
}

/* The element's `color` attribute sets the colour of the glow. */
.glowing {
  filter: drop-shadow(0 0 5px) drop-shadow(0 0 18px);
}

.multiply {
  mix-blend-mode: multiply;
}
