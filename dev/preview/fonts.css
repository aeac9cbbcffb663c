@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../apps/mobile/assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../../apps/mobile/assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../apps/mobile/assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../apps/mobile/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexMono-Medium;
  src: url('../../apps/mobile/assets/fonts/IBMPlexMono-Medium.ttf');
}

@font-face {
  font-family: IBMPlexMono-Regular;
  src: url('../../apps/mobile/assets/fonts/IBMPlexMono-Regular.ttf');
}
