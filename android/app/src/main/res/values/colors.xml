<resources>
  <color name="splashscreen_background">#F1E4C3</color>
  <color name="iconBackground">#7B1E22</color>
  <color name="colorPrimary">#7B1E22</color>
</resources>