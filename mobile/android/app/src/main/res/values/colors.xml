<resources>
    <color name="brand_navy">#172C6C</color>
    <color name="brand_blue">#2563EB</color>
</resources>
