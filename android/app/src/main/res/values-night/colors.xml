<resources>
    <color name="ebba_background">#0F1113</color>
    <color name="ebba_primary">#89C6CD</color>
</resources>
