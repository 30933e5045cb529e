<resources>
    <color name="ebba_background">#FAF7F3</color>
    <color name="ebba_primary">#0E5F72</color>
    <color name="ic_launcher_background">#0E5F72</color>
</resources>
