.shell {
    flex: 1;
    display: flex;
    flex-wrap: wrap;
    justify-content: safe center;
    gap: 16px 32px;
    padding: 16px;
    overflow: auto;
    background: light-dark(#ececef, #28282c);
    color: light-dark(#55555c, #b4b4bc);
    font:
        13px/20px Inter-Regular,
        sans-serif;

    main,
    aside {
        margin: auto 0;
    }

    aside {
        flex: 1 0 340px;
        max-width: 440px;
        max-height: calc(100vh - 32px);
        overflow: auto;
    }

    iframe {
        display: block;
        width: 390px;
        height: 844px;
        /* Keeps the tab bar in view on a laptop. */
        max-height: calc(100vh - 52px);
        border: 10px solid #000;
        border-radius: 26px;
        background: #000;
    }

    iframe.landscape {
        width: 844px;
        height: 390px;
    }

    h1,
    h2,
    strong,
    code {
        color: light-dark(#111, #fff);
    }

    h1,
    h2,
    strong {
        font-family: Inter-SemiBold, sans-serif;
        font-weight: normal;
    }

    h2 {
        margin: 24px 0 8px;
        font-size: 15px;
    }

    section {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;
        margin-bottom: 6px;
        padding: 8px 12px;
        border-radius: 12px;
        background: light-dark(#fff, #1c1c1f);
    }

    code {
        font-size: 12px;
        margin-right: 8px;
        white-space: nowrap;
        user-select: all;
    }

    a {
        display: inline-block;
        color: light-dark(#d6194f, #ff5c86);
        white-space: nowrap;
    }

    td {
        padding: 1px 16px 1px 0;
    }
}
