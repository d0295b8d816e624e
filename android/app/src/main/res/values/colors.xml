<resources>
    <color name="primary">#233E55</color>
</resources>
