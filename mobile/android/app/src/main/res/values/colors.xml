<resources>
    <color name="night">#0B1530</color>
    <color name="gold">#FFC94D</color>
</resources>
