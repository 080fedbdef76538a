<resources>
  <color name="splashscreen_background">#1C1512</color>
</resources>
