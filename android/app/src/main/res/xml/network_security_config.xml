<network-security-config>
    <base-config cleartextTrafficPermitted="false" />

    <!-- Android 13 and older lack the newer of the two FNMT roots. -->
    <domain-config>
        <domain includeSubdomains="true">catastro.hacienda.gob.es</domain>
        <domain includeSubdomains="true">catastro.meh.es</domain>
        <domain includeSubdomains="true">catastro.minhap.es</domain>
        <domain includeSubdomains="true">cartociudad.es</domain>
        <domain includeSubdomains="true">ign.es</domain>
        <trust-anchors>
            <certificates src="system" />
            <certificates src="@raw/fnmt_rcm" />
            <certificates src="@raw/fnmt_rcm_servidores_seguros" />
        </trust-anchors>
    </domain-config>
</network-security-config>
