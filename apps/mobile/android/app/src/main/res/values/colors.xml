<resources>
    <color name="bootsplash_background">#0a2628</color>
</resources>
